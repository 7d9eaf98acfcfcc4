module.exports = () => globalThis.stopServerProcess();
