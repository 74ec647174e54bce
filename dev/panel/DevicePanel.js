import HardwareSection from './HardwareSection';
import LoginsSection from './LoginsSection';
import OutputSection from './OutputSection';
import ScannerSection from './ScannerSection';

export default function DevicePanel() {
  return (
    <>
      <LoginsSection />
      <HardwareSection />
      <ScannerSection />
      <OutputSection />
    </>
  );
}
