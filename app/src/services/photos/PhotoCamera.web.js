// A browser has pickFromCamera instead.
export default null;
