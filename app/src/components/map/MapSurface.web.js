import DrawnMap from './DrawnMap';

export default DrawnMap;
