/** Runs `action` without printing its calls of `console[methodName]`, and resolves to their text. */
export async function captureConsole(methodName, action) {
  const consoleSpy = jest.spyOn(console, methodName).mockImplementation();
  try {
    await action();
    return consoleSpy.mock.calls.map((callArguments) => callArguments.join(' '));
  } finally {
    consoleSpy.mockRestore();
  }
}
