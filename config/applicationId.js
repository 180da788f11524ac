/** The iOS bundle identifier and the Android package. */
module.exports = { APPLICATION_ID: 'app.roundbook' };
