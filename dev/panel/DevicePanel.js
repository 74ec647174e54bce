import DriverSection from './DriverSection';
import HardwareSection from './HardwareSection';
import LoginsSection from './LoginsSection';
import OutputSection from './OutputSection';
import PushSection from './PushSection';
import ScannerSection from './ScannerSection';

export default function DevicePanel() {
  return (
    <>
      <LoginsSection />
      <HardwareSection />
      <ScannerSection />
      <DriverSection />
      <PushSection />
      <OutputSection />
    </>
  );
}
