"""Valid request bodies."""

from uuid import uuid4


def create_price_item_body(**values):
    defaults = {"category": "Tiling", "name": f"Item {uuid4()}", "unit": "m²", "unitPrice": "80.5"}
    return {"id": uuid4()} | defaults | values


def create_template_body(**values):
    return {"id": uuid4(), "name": "Template"} | values


def create_stage_body(**values):
    return {"name": "Tiling", "durationDays": 5} | values


def create_checklist_item_body(**values):
    return {"id": uuid4(), "text": "Flat within 3 mm", "weight": 1, "isCritical": False} | values


def create_line_body(price_item, **values):
    defaults = {"roomType": "living", "formulaKind": "floor", "heightM": None, "qty": None}
    return {"priceItemId": price_item.id} | defaults | values
