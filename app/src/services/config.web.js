export default { serverAddress: window.location.origin };
