/** A request to the control API or the simulator, both of which report a failure as `{error}`. */
export async function requestJson<Result>(
  method: string,
  url: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
  const result = JSON.parse((await response.text()) || '{}');
  if (response.ok) return result;
  throw new Error(`${method} ${url} failed with status ${response.status}: ${result.error}`);
}
