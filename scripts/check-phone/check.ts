/** Yields one sentence for each thing that is wrong. */
export type Check = () => Iterable<string> | AsyncIterable<string>;

export type Checks = Readonly<Record<string, Check>>;

export function* need(holds: unknown, problem: string): Iterable<string> {
  if (!holds) {
    yield problem;
  }
}

export function* sameMembers(
  what: string,
  actual: readonly string[],
  expected: readonly string[],
): Iterable<string> {
  for (const member of expected) {
    yield* need(actual.includes(member), `${what}: ${member} is missing`);
  }
  for (const member of actual) {
    yield* need(expected.includes(member), `${what}: ${member} is unexpected`);
  }
}

export function* mentions(
  file: string,
  text: string,
  fragments: readonly string[],
): Iterable<string> {
  for (const fragment of fragments) {
    yield* need(text.includes(fragment), `${file} lacks ${fragment}`);
  }
}
