import { PhotoScreen } from '@/components/features/detail/PhotoScreen';
import { withRouteScan } from '@/components/features/scan/withRouteScan';

export default withRouteScan(PhotoScreen);
