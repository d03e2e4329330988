export const crash = {
  crash: {
    title: 'Something went wrong',
    screen:
      'Nothing you logged is lost. Try this screen again, or carry on in the rest of the app.',
    app: 'Nothing you logged is lost. If trying again does not help, close and reopen Tuckwell.',
    appSignedIn: 'Nothing you logged is lost. If trying again does not help, sign out and back in.',
    toToday: 'Go to Today',
  },
};
