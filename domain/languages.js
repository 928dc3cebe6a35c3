export default ['en', 'si', 'ta'];
