export { CachedCardScreen as default } from '@/components/card/CachedCardScreen';
