export default function TrophiesScreen() {
  return null;
}
