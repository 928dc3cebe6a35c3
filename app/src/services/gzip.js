/** Android and iOS gzip a text body themselves when it is sent with `Content-Encoding: gzip`. */
export default async (text) => text;
