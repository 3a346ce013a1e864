import type { OperationId } from './types';
import openApiDocument from '../../server/openapi.json';

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    id: operationId as OperationId,
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  })),
);

export function findOperation(method: string, url: string) {
  const operation = OPERATIONS.find((entry) => entry.method === method && entry.pattern.test(url));
  if (!operation) throw new Error(`The OpenAPI file has no operation for ${method} ${url}`);
  return { id: operation.id, pathParams: operation.pattern.exec(url)?.groups };
}
