import Sheet from '../Sheet';
import GrowerSearchBox from './GrowerSearchBox';
import ScanPanel from './ScanPanel';
import useScanner from './useScanner';

/** Asks for a grower or a bag over a form, by every means. Mount it only while it is open. */
const ScanSheet = ({ title, onGrower, onBag, onClose, footer, children }) => {
  const scanner = useScanner({ onGrower, onBag });
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {onGrower && <GrowerSearchBox scanner={scanner} />}
      {children}
      <ScanPanel scanner={scanner} />
    </Sheet>
  );
};

export default ScanSheet;
