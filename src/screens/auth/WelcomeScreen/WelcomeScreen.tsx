export default function WelcomeScreen(): null {
  return null
}
