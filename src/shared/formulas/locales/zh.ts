export const zh = {
  floor: '地面面积',
  ceiling: '顶面面积',
  wall: '墙面面积',
  wall_to_height: '指定高度墙面',
  perimeter: '周长',
  skirting: '踢脚线长度',
  door_count: '门的数量',
  window_count: '窗的数量',
  property_area: '建筑面积',
};
