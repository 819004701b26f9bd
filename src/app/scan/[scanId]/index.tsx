import { ScanDetailScreen } from '@/components/features/detail/ScanDetailScreen';
import { withRouteScan } from '@/components/features/scan/withRouteScan';

export default withRouteScan(ScanDetailScreen);
