import { findNearestBodySite } from '@/domain/bodyMap';

test.each([
  ['front', 62, 28, 'face'],
  ['back', 62, 28, 'head'],
  ['front', 62, 47, 'neck'],
  ['front', 55, 75, 'chest'],
  ['back', 55, 75, 'back'],
  ['front', 62, 105, 'abdomen'],
  ['front', 98, 95, 'arm'],
  ['front', 2, 160, 'hand'],
  ['back', 50, 190, 'leg'],
  ['front', 80, 250, 'ankle_foot'],
])('a tap on the %s at (%d, %d) selects %s', (side, x, y, expected) => {
  expect(findNearestBodySite(side, { x, y })).toBe(expected);
});
