const channel = new BroadcastChannel('queue');

export const otherTabs = {
  // Plain HTTP has no locks. Two tabs may then send one command, which its id makes harmless.
  exclusively: <Result>(task: () => Promise<Result>) =>
    navigator.locks ? navigator.locks.request('queue', task) : task(),
  tell: () => channel.postMessage('changed'),
  listen(listener: () => void) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
