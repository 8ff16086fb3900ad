/** `openUrl` before the launch simulates a cold start. */
export const createFakeLinkSource = () => {
  const launchUrls = [];
  let reportUrl = (url) => launchUrls.push(url);

  return {
    subscribeToUrls: (listener) => {
      reportUrl = listener;
      launchUrls.splice(0).forEach((url) => listener(url));
      return () => {};
    },
    openUrl: (url) => reportUrl(url),
  };
};
