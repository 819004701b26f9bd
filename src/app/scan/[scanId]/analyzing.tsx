import { AnalyzingScreen } from '@/components/features/analyzing/AnalyzingScreen';
import { withRouteScan } from '@/components/features/scan/withRouteScan';

export default withRouteScan(AnalyzingScreen);
