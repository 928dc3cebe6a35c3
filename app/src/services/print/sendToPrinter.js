import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

const points = (mm) => Math.round((mm * 72) / 25.4);

// The system's web view lays the page out, with the phone's Sinhala and Tamil fonts. The share
// sheet then offers the PDF to Print and to the apps that drive Bluetooth receipt printers.
export default async (page, { widthMm, heightMm, marginMm }) => {
  const { filePath } = await generatePDF({
    html: page,
    fileName: 'tea-grower',
    width: points(widthMm),
    height: points(heightMm),
    // These two are for iOS, which ignores @page and would tint the paper grey.
    padding: points(marginMm),
    bgColor: '#FFFFFF',
  });
  await Share.open({ url: `file://${filePath}`, type: 'application/pdf', failOnCancel: false });
};
