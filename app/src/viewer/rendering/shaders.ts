/** A lookup table has up to 65,536 entries, more than a texture's width, so it is stored in rows. */
export const TABLE_WIDTH = 256;

export const VERTEX_SHADER = `#version 300 es
layout(location = 0) in vec2 corner;
void main() {
  gl_Position = vec4(corner, 0.0, 1.0);
}`;

// Integer textures can't be filtered, so the shader interpolates display values itself.
export const FRAGMENT_SHADER = `#version 300 es
precision highp float;
precision highp int;
uniform highp usampler2D samples;
uniform highp usampler2D lookupTable;
uniform mat3 screenToFrame;
uniform float screenHeight;
uniform int firstValue;
uniform int isColor;
uniform int isSmoothed;
uniform int tapCount;
out vec4 color;

// The mask also makes the difference right for int16 samples, which are uploaded as uint16.
float applyTable(uint value) {
  int index = (int(value) - firstValue) & 0xffff;
  return float(texelFetch(lookupTable, ivec2(index % ${TABLE_WIDTH}, index / ${TABLE_WIDTH}), 0).r) / 255.0;
}

vec3 readPixel(ivec2 position) {
  uvec3 value = texelFetch(samples, clamp(position, ivec2(0), textureSize(samples, 0) - 1), 0).rgb;
  if (isColor == 0) return vec3(applyTable(value.r));
  return vec3(applyTable(value.r), applyTable(value.g), applyTable(value.b));
}

vec3 interpolatePixels(vec2 position) {
  if (isSmoothed == 0) return readPixel(ivec2(position));
  ivec2 first = ivec2(floor(position - 0.5));
  vec2 weight = fract(position - 0.5);
  return mix(
    mix(readPixel(first), readPixel(first + ivec2(1, 0)), weight.x),
    mix(readPixel(first + ivec2(0, 1)), readPixel(first + ivec2(1, 1)), weight.x),
    weight.y);
}

vec2 getFramePosition(vec2 offset) {
  return (screenToFrame * vec3(vec2(gl_FragCoord.x, screenHeight - gl_FragCoord.y) + offset, 1.0)).xy;
}

void main() {
  vec2 position = getFramePosition(vec2(0.0));
  vec3 sum = vec3(0.0);
  if (position == clamp(position, vec2(0.0), vec2(textureSize(samples, 0)))) {
    for (int tap = 0; tap < tapCount * tapCount; tap++) {
      vec2 offset = (vec2(tap % tapCount, tap / tapCount) + 0.5) / float(tapCount) - 0.5;
      sum += interpolatePixels(getFramePosition(offset));
    }
  }
  color = vec4(sum / float(tapCount * tapCount), 1.0);
}`;
