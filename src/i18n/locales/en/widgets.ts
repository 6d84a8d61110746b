export const widgets = {
  closes: 'Closes',
  closesAbout: 'Closes about',
  countdown: { left: '{{duration}} left', in: 'in {{duration}}' },
  message: {
    locked: 'Subscription needed',
    noFavourites: 'Star a harbour to see it here',
    outdated: 'Open Halftide to update',
  },
  title: 'Widgets and watch',
  preview: {
    small: 'Small widget: {{text}}',
    medium: 'Medium widget: {{text}}',
    watch: 'Watch: {{text}}',
    errorTitle: 'The widgets could not be updated',
    errorMessage: 'Do not rely on them for now. Check your free storage, then tap to try again.',
  },
  favourites: {
    shown: 'On the widget',
    others: 'Other favourites',
    footer: 'The small widget and the watch face show the first. Times are for your keel draught.',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    emptyTitle: 'No favourites yet',
    emptyMessage: 'Star up to three harbours to see their next window without opening the app.',
    choose: 'Choose harbours',
  },
  instructions: {
    title: 'How to add it',
    homeScreen: 'Home screen',
    homeScreenIos: 'Touch and hold the Home Screen, tap Edit, then Add Widget, and find Halftide.',
    homeScreenAndroid:
      'Touch and hold the home screen, tap Widgets and find Halftide. Make it narrow for one harbour or wide for three.',
    lockScreen: 'Lock screen',
    lockScreenIos: 'Touch and hold the Lock Screen, tap Customise, then the space under the clock.',
    watch: 'Apple Watch',
    watchIos:
      'Install Halftide from the Watch app on your iPhone. Then touch and hold the watch face, tap Edit and choose a complication.',
  },
};
