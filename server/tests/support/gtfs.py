"""A small GTFS feed: one bus line in two directions, and a tram line."""

import asyncio
import io
import zipfile

from wardiya.gtfs.feed import read_feed
from wardiya.routing.provider import LineRoutingProvider

STOP_TIMES_HEADER = "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n"

FEED_FILES = {
    "agency": "agency_id,agency_name\n1,Creek Transit\n",
    "routes": """route_id,route_short_name,route_long_name,route_type,route_color
bus,C09,Harbor Line,3,0F766E
tram,T1,Beach Tram,0,
""",
    "trips": """route_id,trip_id,direction_id,shape_id
bus,out,0,corner
bus,back,1,
tram,rail,0,
""",
    "stops": """stop_id,stop_name,stop_lat,stop_lon
A,Harbor,25.1,55.2
B,Clinic,25.105,55.2
C,Market,25.11,55.21
""",
    "stop_times": STOP_TIMES_HEADER
    + """out,08:00:00,08:00:00,A,1
out,08:03:00,08:03:30,B,2
out,08:10:00,08:10:00,C,3
back,09:00:00,09:00:00,C,1
back,09:12:00,09:12:00,A,2
rail,09:00:00,09:00:00,A,1
rail,09:05:00,09:05:00,B,2
""",
    "shapes": """shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
corner,25.1,55.2,1
corner,25.11,55.21,10
corner,25.11,55.2,2
""",
    "translations": """table_name,field_name,language,translation,record_id,field_value
stops,stop_name,ar,الميناء,A,
stops,stop_name,ar-AE,السوق,,Market
stops,stop_name,fr,Clinique,B,
""",
}


def build_feed(directory="", **files):
    """Return a zip archive. Each argument replaces a file's content, and None omits the file."""
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in (FEED_FILES | files).items():
            if content is not None:
                archive.writestr(f"{directory}{name}.txt", content)
    buffer.seek(0)
    return buffer


def edit_feed(name, old_text, new_text):
    assert old_text in FEED_FILES[name]
    return build_feed(**{name: FEED_FILES[name].replace(old_text, new_text)})


def parse_feed(source):
    return read_feed(source, LineRoutingProvider(), lambda _: None)


def parse_outbound_route(source):
    return parse_feed(source).bus_lines[0][0]


async def post_feed(client, source):
    return await client.post("/gtfs-imports", files={"file": ("feed.zip", source)})


async def upload_feed(client, source):
    """Return the import after it has ended."""
    (await post_feed(client, source)).raise_for_status()
    async with asyncio.timeout(30):
        while True:
            gtfs_import = (await client.get("/gtfs-imports")).json()["items"][0]
            if gtfs_import["status"] != "running":
                return gtfs_import
            await asyncio.sleep(0.02)
