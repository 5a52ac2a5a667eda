from tests.support.factories import build_queued_payload


async def post_message(client, recorded_at=None, **fields):
    payload = build_queued_payload(recorded_at, **{"kind": "chat", "body": "Hello"} | fields)
    return await client.post("/messages", json=payload)


async def send_message(client, recorded_at=None, **fields):
    return (await post_message(client, recorded_at, **fields)).raise_for_status().json()


async def send_instruction(client, **fields):
    return await send_message(client, kind="instruction", **fields)


async def post_ack(client, message, recorded_at=None):
    payload = build_queued_payload(recorded_at)
    return await client.post(f"/messages/{message['id']}/ack", json=payload)


async def fetch_items(client, path, **parameters):
    return (await client.get(path, params=parameters)).raise_for_status().json()["items"]


async def fetch_receipts(client, message, **parameters):
    return await fetch_items(client, f"/messages/{message['id']}/receipts", **parameters)


async def file_report(client, recorded_at=None, **fields):
    payload = build_queued_payload(recorded_at, **{"category": "delay"} | fields)
    return (await client.post("/reports", json=payload)).raise_for_status().json()
