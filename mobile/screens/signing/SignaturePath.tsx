import { Path } from 'react-native-svg'

import { buildSignaturePath, STROKE_WIDTH } from '@/utils/signature'
import type { Stroke } from '@/utils/signature'

interface SignaturePathProps {
  strokes: Stroke[]
  color: string
}

const SignaturePath = ({ strokes, color }: SignaturePathProps) => (
  <Path
    d={buildSignaturePath(strokes)}
    fill="none"
    stroke={color}
    strokeWidth={STROKE_WIDTH}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
)

export default SignaturePath
