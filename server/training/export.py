"""Export of the trained network to the ONNX file that the server loads."""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

from classifier.preprocessing import INPUT_SIZE
from classifier.runtime import INPUT_NAME


def export_model(network: torch.nn.Module, model_path: Path) -> None:
    program = torch.onnx.export(
        network.eval(),
        (torch.zeros(2, 3, *INPUT_SIZE),),
        input_names=[INPUT_NAME],
        output_names=["logits"],
        dynamic_shapes=({0: "view_count"},),
        verbose=False,
    )
    model = program.model_proto
    for node in model.graph.node:
        # The exporter records stack traces here, with the training machine's paths.
        node.ClearField("metadata_props")
    _store_weights_as_float16(model.graph)
    onnx.checker.check_model(model)
    model_path.parent.mkdir(exist_ok=True)
    onnx.save(model, model_path)


def _store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file. onnxruntime folds the casts on load, so inference stays in float32."""
    for initializer in graph.initializer:
        if initializer.data_type != onnx.TensorProto.FLOAT or len(initializer.dims) < 2:
            continue
        name = initializer.name
        weights = numpy_helper.to_array(initializer).astype(np.float16)
        initializer.CopyFrom(numpy_helper.from_array(weights, f"{name}_float16"))
        cast = helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
        graph.node.insert(0, cast)
