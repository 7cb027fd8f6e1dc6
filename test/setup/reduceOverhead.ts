// React's development build captures a stack trace for each element, and Jest
// raises the limit from Node's 10 frames to 100.
Error.stackTraceLimit = 10

// The preset's `jest.fn(Date.now)` records each of React's calls, several per
// rendered component.
performance.now = Date.now
