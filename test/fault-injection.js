import { dumpDatabase } from './sqlite';

/**
 * Runs `runOperation` once per statement that it executes, failing that statement, and asserts that the
 * database then holds the old state if the operation rejected, and the new state if it resolved.
 *
 * `createFixture` returns `{ connection, ... }` with the same contents each time, and `runOperation`
 * receives it and must be deterministic. Returns the number of statements.
 */
export async function expectAtomicOperation(createFixture, runOperation) {
  // A failed VACUUM leaves its request behind by design, and the request is no user data.
  const dumpState = (connection) => ({ ...dumpDatabase(connection), pending_vacuum: undefined });

  async function runWithFailure(failingIndex) {
    const fixture = await createFixture();
    const { connection } = fixture;
    const oldState = dumpState(connection);
    let statementCount = 0;
    connection.onStatement = () => {
      if (statementCount++ === failingIndex) throw new Error(`Injected failure of statement ${failingIndex}`);
    };
    const warningSpy = jest.spyOn(console, 'warn').mockReturnValue();
    const [outcome] = await Promise.allSettled([runOperation(fixture)]);
    warningSpy.mockRestore();
    const result = { outcome, statementCount, oldState, state: dumpState(connection) };
    expect(connection.sqlite.isTransaction).toBe(false);
    await connection.close();
    return result;
  }

  const { outcome, statementCount, oldState, state: newState } = await runWithFailure(-1);
  if (outcome.status === 'rejected') throw outcome.reason;
  expect(newState).not.toEqual(oldState);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const result = await runWithFailure(failingIndex);
    const expectedState = result.outcome.status === 'rejected' ? oldState : newState;
    expect({ failingIndex, state: result.state }).toEqual({ failingIndex, state: expectedState });
  }
  return statementCount;
}
