import type { ZodMiniType } from 'zod/mini';

/** Returns defaultValue when `json` is absent, malformed or rejected by `schema`. */
export function parseStoredJson<Value>(
  json: string | null,
  schema: ZodMiniType<Value>,
  defaultValue: Value,
): Value {
  try {
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}
