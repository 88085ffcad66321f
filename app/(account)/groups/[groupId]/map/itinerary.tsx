export { ItineraryScreen as default } from '@/components/map/ItineraryScreen';
