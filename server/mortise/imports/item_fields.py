"""The fields that a price list and a budget share."""

from mortise.catalog.price_item_schemas import PriceItemCreationSchema
from mortise.imports.fields import FieldName, ImportField, normalize_unit

PRICE_ITEM_VALIDATORS = PriceItemCreationSchema().fields

CATEGORY_FIELD = ImportField(
    FieldName.CATEGORY,
    "类别,分类,工种,大类,类目,类型,项目类别,工程类别,项目分类,category,trade,type",
    PRICE_ITEM_VALIDATORS["category"],
)
ITEM_NAME_FIELD = ImportField(
    FieldName.NAME,
    "名称,项目,品名,项目名称,工程项目,施工项目,工程名称,材料名称,产品名称,商品名称,分项名称,"
    "装修项目,name,item,item name,product,work item",
    PRICE_ITEM_VALIDATORS["name"],
    is_required=True,
)
UNIT_FIELD = ImportField(
    FieldName.UNIT,
    "单位,计量单位,计价单位,unit,units,uom,unit of measure",
    PRICE_ITEM_VALIDATORS["unit"],
    is_required=True,
    normalize_text=normalize_unit,
)
UNIT_PRICE_FIELD = ImportField(
    FieldName.UNIT_PRICE,
    "单价,价格,售价,报价,销售单价,销售价,销售价格,综合单价,单价合计,单价小计,"
    "unit price,price,rate,unit rate,selling price,sale price",
    PRICE_ITEM_VALIDATORS["unit_price"],
    is_required=True,
    is_number=True,
)
ITEM_NOTE_FIELD = ImportField(
    FieldName.NOTE,
    "工艺说明,说明,备注,工艺,做法,施工工艺,工艺做法,工艺及材料说明,材料及工艺说明,规格,规格型号,"
    "note,notes,workmanship note,remark,remarks,description,specification",
    PRICE_ITEM_VALIDATORS["note"],
)
