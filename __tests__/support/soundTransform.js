// A sound file becomes its path, so that a test can tell which one plays.
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
