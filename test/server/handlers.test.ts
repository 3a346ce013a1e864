import { createDefaultHandlers } from './handlers';
import { OPERATIONS } from './operations';

test('the in-memory server has exactly the operations of the OpenAPI file', () => {
  const expectedIds = OPERATIONS.map((operation) => operation.id).sort();

  expect(Object.keys(createDefaultHandlers()).sort()).toEqual(expectedIds);
});
