// React's scheduler, react-query, FlashList and the tab navigator set state from timers, at moments
// that no test can wrap in act(). Under Jest, requestAnimationFrame is a timer too.
const wrapTimerInAct =
  startTimer =>
  (callback, ...timerArgs) =>
    startTimer(
      (...args) => {
        act(() => {
          callback(...args);
        });
      },
      ...timerArgs,
    );

for (const name of ['setTimeout', 'setInterval', 'setImmediate']) {
  global[name] = wrapTimerInAct(global[name]);
}

// Required last, because React's scheduler reads setImmediate when it loads.
const { act } = require('@testing-library/react-native');
