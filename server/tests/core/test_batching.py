import asyncio

import pytest

from wardiya.core import batching
from wardiya.core.batching import Batcher


async def return_items(items):
    return list(items)


async def test_concurrent_calls_share_a_batch():
    batcher = Batcher(return_items, batch_size=10)

    outputs = await asyncio.gather(batcher.process_items([1]), batcher.process_items([2]))

    assert outputs == [[1, 2], [1, 2]]


async def test_full_batch_takes_no_further_call():
    batcher = Batcher(return_items, batch_size=2)

    outputs = await asyncio.gather(batcher.process_items([1, 2, 3]), batcher.process_items([4]))

    assert outputs == [[1, 2, 3], [4]]


async def test_call_does_not_join_a_batch_that_has_started():
    has_started, may_finish = asyncio.Event(), asyncio.Event()

    async def wait_and_return_items(items):
        has_started.set()
        await may_finish.wait()
        return list(items)

    batcher = Batcher(wait_and_return_items, batch_size=10)
    tasks = [batcher.add_items([1])]
    await has_started.wait()

    tasks += [batcher.add_items([2]), batcher.add_items([3])]
    may_finish.set()

    assert await asyncio.gather(*tasks) == [[1], [2, 3], [2, 3]]


async def test_failed_batch_does_not_affect_the_next():
    async def invert_first_item(items):
        return 1 / items[0]

    batcher = Batcher(invert_first_item, batch_size=10)
    with pytest.raises(ZeroDivisionError):
        await batcher.process_items([0])

    assert await batcher.process_items([2]) == 0.5


async def test_cancelled_caller_does_not_cancel_the_batch():
    batcher = Batcher(return_items, batch_size=10)
    first_call, second_call = (asyncio.create_task(batcher.process_items([n])) for n in (1, 2))
    await asyncio.sleep(0)

    first_call.cancel()

    assert await second_call == [1, 2]


async def test_stalled_batch_does_not_block_the_next(monkeypatch):
    monkeypatch.setattr(batching, "STALL_TIMEOUT_SEC", 0)
    may_finish = asyncio.Event()

    async def stall_first_item(items):
        if items == [1]:
            await may_finish.wait()
        return items

    batcher = Batcher(stall_first_item, batch_size=1)
    stalled_task = batcher.add_items([1])

    assert await asyncio.wait_for(batcher.process_items([2]), 10) == [2]
    may_finish.set()
    assert await stalled_task == [1]
