/** The start of every link into the app. Its scheme is `scheme` in app.config.js. */
export const APP_URL = 'rindbook://';
