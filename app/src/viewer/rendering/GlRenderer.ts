import type { Frame } from '@sagitta/core/imaging/frame.ts';
import type { LookupTable } from '@sagitta/core/imaging/lookupTable.ts';
import { reduceFrame } from '@sagitta/core/imaging/reduceFrame.ts';
import { clampValue } from '../geometry/points.ts';
import { invertMatrix } from '../geometry/viewTransform.ts';
import {
  getMinification,
  scaleMatrixInput,
  type ImageLayer,
} from './imageLayer.ts';
import { FRAGMENT_SHADER, TABLE_WIDTH, VERTEX_SHADER } from './shaders.ts';

const SAMPLES_UNIT = 0;
const TABLE_UNIT = 1;
const MAX_TAP_COUNT = 4;
const UNIFORM_NAMES = [
  'samples',
  'lookupTable',
  'screenToFrame',
  'screenHeight',
  'firstValue',
  'isColor',
  'isSmoothed',
  'tapCount',
] as const;

type Uniforms = Record<
  (typeof UNIFORM_NAMES)[number],
  WebGLUniformLocation | null
>;

/**
 * Applies the lookup table on the GPU, with the part of WebGL 2 that expo-gl
 * implements. It belongs to one context: a new context needs a new renderer.
 */
export class GlRenderer {
  readonly #gl: WebGL2RenderingContext;
  readonly #uniforms: Uniforms;
  readonly #maxTextureSize: number;
  #uploadedFrame: Frame | undefined;
  #uploadedTable: LookupTable | undefined;

  constructor(gl: WebGL2RenderingContext) {
    this.#gl = gl;
    const program = gl.createProgram();
    for (const [type, source] of [
      [gl.VERTEX_SHADER, VERTEX_SHADER],
      [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
    ] as const) {
      const shader = gl.createShader(type);
      if (!shader) throw new Error(`createShader failed for type ${type}`);
      gl.shaderSource(shader, source);
      gl.compileShader(shader);
      gl.attachShader(program, shader);
    }
    gl.linkProgram(program);
    if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
      throw new Error(`linkProgram failed: ${gl.getProgramInfoLog(program)}`);
    }
    gl.useProgram(program);
    // In expo-gl each query blocks on the GL thread, so none is made while drawing.
    this.#maxTextureSize = gl.getParameter(gl.MAX_TEXTURE_SIZE) as number;
    this.#uniforms = Object.fromEntries(
      UNIFORM_NAMES.map((name) => [name, gl.getUniformLocation(program, name)]),
    ) as Uniforms;

    // One triangle that covers the viewport.
    gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
    gl.bufferData(
      gl.ARRAY_BUFFER,
      new Float32Array([-1, -1, 3, -1, -1, 3]),
      gl.STATIC_DRAW,
    );
    gl.enableVertexAttribArray(0);
    gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);

    gl.pixelStorei(gl.UNPACK_ALIGNMENT, 1);
    for (const unit of [SAMPLES_UNIT, TABLE_UNIT]) {
      gl.activeTexture(gl.TEXTURE0 + unit);
      gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
      gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.NEAREST);
      gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.NEAREST);
    }
    gl.uniform1i(this.#uniforms.samples, SAMPLES_UNIT);
    gl.uniform1i(this.#uniforms.lookupTable, TABLE_UNIT);
    gl.clearColor(0, 0, 0, 1);
  }

  /** The size is in device pixels. expo-gl doesn't update `drawingBufferWidth` after a resize. */
  drawLayer(layer: ImageLayer | null, width: number, height: number): void {
    const gl = this.#gl;
    gl.viewport(0, 0, width, height);
    gl.clear(gl.COLOR_BUFFER_BIT);
    if (!layer) return;
    const { frame, lookupTable } = layer;
    const factor = Math.ceil(
      Math.max(frame.rows, frame.columns) / this.#maxTextureSize,
    );
    if (frame !== this.#uploadedFrame)
      this.#uploadFrame(reduceFrame(frame, factor));
    if (lookupTable !== this.#uploadedTable) this.#uploadTable(lookupTable);
    this.#uploadedFrame = frame;
    this.#uploadedTable = lookupTable;

    const matrix = scaleMatrixInput(layer.matrix, factor, factor);
    const [a, b, c, d, e, f] = invertMatrix(matrix);
    const uniforms = this.#uniforms;
    gl.uniformMatrix3fv(
      uniforms.screenToFrame,
      false,
      new Float32Array([a, b, 0, c, d, 0, e, f, 1]),
    );
    gl.uniform1f(uniforms.screenHeight, height);
    gl.uniform1i(uniforms.firstValue, lookupTable.firstValue);
    gl.uniform1i(uniforms.isSmoothed, Number(layer.isSmoothed));
    gl.uniform1i(uniforms.isColor, Number(frame.pixelType === 'rgb8'));
    gl.uniform1i(
      uniforms.tapCount,
      clampValue(Math.round(getMinification(matrix)), 1, MAX_TAP_COUNT),
    );
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  }

  #uploadFrame({ pixels, pixelType, columns, rows }: Frame): void {
    const gl = this.#gl;
    gl.activeTexture(gl.TEXTURE0 + SAMPLES_UNIT);
    if (pixels instanceof Uint8Array) {
      const [internalFormat, format] =
        pixelType === 'rgb8'
          ? [gl.RGB8UI, gl.RGB_INTEGER]
          : [gl.R8UI, gl.RED_INTEGER];
      gl.texImage2D(
        gl.TEXTURE_2D,
        0,
        internalFormat,
        columns,
        rows,
        0,
        format,
        gl.UNSIGNED_BYTE,
        pixels,
      );
    } else {
      const words = new Uint16Array(
        pixels.buffer,
        pixels.byteOffset,
        pixels.length,
      );
      gl.texImage2D(
        gl.TEXTURE_2D,
        0,
        gl.R16UI,
        columns,
        rows,
        0,
        gl.RED_INTEGER,
        gl.UNSIGNED_SHORT,
        words,
      );
    }
  }

  #uploadTable({ values }: LookupTable): void {
    const gl = this.#gl;
    const rowCount = Math.ceil(values.length / TABLE_WIDTH);
    const paddedValues = new Uint8Array(rowCount * TABLE_WIDTH);
    paddedValues.set(values);
    gl.activeTexture(gl.TEXTURE0 + TABLE_UNIT);
    gl.texImage2D(
      gl.TEXTURE_2D,
      0,
      gl.R8UI,
      TABLE_WIDTH,
      rowCount,
      0,
      gl.RED_INTEGER,
      gl.UNSIGNED_BYTE,
      paddedValues,
    );
  }
}
