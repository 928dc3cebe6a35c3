export default window.matchMedia('(pointer: fine)').matches;
