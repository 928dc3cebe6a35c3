import Text from './Text';

/** The title of a part of a screen. */
const Heading = (props) => <Text variant='heading' role='heading' aria-level={2} {...props} />;

export default Heading;
