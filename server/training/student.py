"""The network that the server runs: EfficientNetV2-B3 with linear heads."""

from pathlib import Path

import onnx
import onnx2torch
import torch
from torch import nn

from classifier.scores import LOGIT_COUNT

FEATURE_COUNT = 1536
SIGLIP_FEATURE_COUNT = 768
DROPOUT_PROBABILITY = 0.25
# Weights and biases of the stem and the fused blocks, whose large feature maps make them slow.
EARLY_PARAMETER_COUNT = 30


class Student(nn.Module):
    """`projection` predicts the SigLIP embedding during training and is not exported."""

    def __init__(self, encoder_path: Path) -> None:
        super().__init__()
        self.encoder = onnx2torch.convert(onnx.load(encoder_path))
        _fuse_silu(self.encoder)
        self.encoder.to(memory_format=torch.channels_last)
        self.neck = nn.Sequential(
            nn.BatchNorm1d(FEATURE_COUNT, momentum=0.03), nn.Dropout(DROPOUT_PROBABILITY)
        )
        self.classifier = nn.Linear(FEATURE_COUNT, LOGIT_COUNT)
        self.projection = nn.Linear(FEATURE_COUNT, SIGLIP_FEATURE_COUNT)

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        return self.classifier(self.neck(self.encoder(images)))

    def set_early_layers_trainable(self, is_trainable: bool) -> None:
        for parameter in list(self.encoder.parameters())[:EARLY_PARAMETER_COUNT]:
            parameter.requires_grad_(is_trainable)


def _fuse_silu(encoder: torch.fx.GraphModule) -> None:
    """Replace each `x * sigmoid(x)` with one SiLU call, which is faster to differentiate."""
    graph = encoder.graph
    for node in graph.find_nodes(op="call_module"):
        if not isinstance(encoder.get_submodule(node.target), nn.Sigmoid):
            continue
        (product,) = node.users
        if node.args[0] in product.args:
            with graph.inserting_after(product):
                product.replace_all_uses_with(graph.call_function(nn.functional.silu, node.args))
    graph.eliminate_dead_code()
    encoder.recompile()
