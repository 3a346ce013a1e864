import { getKindAtRelease } from './swipeGeometry';

test.each([
  { name: 'a long drag right', offset: [140, 20], velocity: [0, 0], expected: 'matcha' },
  { name: 'a long drag left', offset: [-140, -20], velocity: [0, 0], expected: 'pass' },
  { name: 'a long drag up', offset: [30, -140], velocity: [0, 0], expected: 'treat' },
  { name: 'a long drag down', offset: [10, 300], velocity: [0, 0], expected: null },
  { name: 'a short drag', offset: [60, 0], velocity: [50, 0], expected: null },
  { name: 'a flick', offset: [40, 0], velocity: [900, 0], expected: 'matcha' },
  { name: 'a twitch', offset: [10, 0], velocity: [900, 0], expected: null },
  { name: 'a flick back', offset: [140, 0], velocity: [-2500, 0], expected: null },
])('$name gives $expected', ({ offset: [x, y], velocity, expected }) => {
  expect(getKindAtRelease({ x, y }, { x: velocity[0], y: velocity[1] })).toBe(expected);
});
