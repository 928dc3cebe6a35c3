// A phone app sees no keys outside a text field, so there a USB scanner types into the search field.
export default () => () => {};
