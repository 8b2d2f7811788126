export { CardScreen as default } from '@/components/card/CardScreen';
