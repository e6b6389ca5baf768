export default function FavouriteSync() {
  return null;
}
