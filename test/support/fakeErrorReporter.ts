export function createFakeErrorReporter() {
  const loggedErrors = [];
  const notices = [];

  return {
    loggedErrors,
    notices,
    logError: (operation, error) => void loggedErrors.push({ operation, error }),
    showNotice: (notice) => void notices.push(notice),
  };
}
