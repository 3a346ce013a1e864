from ippuku.codes.models import Code, CodeKind


async def create_code(factory, **values):
    defaults = {
        "code": "MATCHA5",
        "kind": CodeKind.COUPON,
        "matchas": 5,
        "issuer_name": "Uplight Coffee",
        "created_at": factory.clock.get_time(),
    }
    return await factory.insert_row(Code(**defaults | values))
