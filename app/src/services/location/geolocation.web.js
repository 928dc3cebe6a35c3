export default navigator.geolocation;
