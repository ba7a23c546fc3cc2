/** A phone runs one copy of the app. */
export const otherTabs = {
  exclusively: <Result>(task: () => Promise<Result>) => task(),
  tell() {},
  listen: (_listener: () => void) => () => {},
};
