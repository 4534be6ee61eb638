export default function ProfilesScreen() {
  return null;
}
