/** Whether a keyboard is always at hand, so that a field can take the focus without covering anything. */
export default false;
