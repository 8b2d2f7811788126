export { PointsHistoryScreen as default } from '@/components/loyalty/PointsHistoryScreen';
