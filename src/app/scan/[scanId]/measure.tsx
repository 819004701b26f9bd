import { MeasureScreen } from '@/components/features/measure/MeasureScreen';
import { withRouteScan } from '@/components/features/scan/withRouteScan';

export default withRouteScan(MeasureScreen);
