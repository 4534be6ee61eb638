export default function EvaluationScreen() {
  return null;
}
