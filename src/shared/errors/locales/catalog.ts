export const en = {
  duplicate_price_item:
    'The price list already has this item with the same category, unit and note',
};

export const zh = {
  duplicate_price_item: '价格表中已有类别、名称、单位和工艺说明都相同的项目',
};
