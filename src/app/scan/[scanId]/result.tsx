import { ResultScreen } from '@/components/features/result/ResultScreen';
import { withRouteScan } from '@/components/features/scan/withRouteScan';

export default withRouteScan(ResultScreen);
